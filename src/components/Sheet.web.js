import Page from './Page';

/** In a browser the sheet would crawl up from below the window, its buttons last. So it is a page, shown at once. */
const Sheet = ({ title, footer, onClose, children }) => (
  <Page title={title} footer={footer} onClose={onClose} closeLabel="Close">
    {children}
  </Page>
);

export default Sheet;
