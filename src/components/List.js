import { FlashList } from '@shopify/flash-list';

const STAY_PUT = { disabled: true };

/**
 * The app's one long list. It takes FlashList's props and ref, draws only the rows in view, and keeps its place while
 * another screen covers it. It needs a bounded height, so it goes in a `fill` page and never inside a ScrollView.
 */
const List = (props) => (
  <FlashList
    maintainVisibleContentPosition={STAY_PUT}
    keyboardShouldPersistTaps="handled"

    {...props}
  />
);

export default List;
