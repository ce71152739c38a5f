import { formatCount } from '@field-service/rules';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touch from '../components/Touch';
import { colours, fonts, radii, space, surfaces } from '../theme';

const useNoCount = () => 0;

/** An entry of the side navigation. While that `isNarrow`, its name and count stand below its icon. */
const SideLink = ({
  title,
  label = title,
  icon,
  currentIcon = icon,
  useCount = useNoCount,
  hint,
  isNews,
  isCurrent,
  isNarrow,
  onPress,
}) => {
  const count = useCount();
  const aside = count ? formatCount(count) : !isNarrow && hint;
  const ink = isCurrent ? colours.onCream : colours.cream;
  return (
    <Touch
      label={label}
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityHint={count ? aside : undefined}
      style={[styles.link, isNarrow ? styles.stacked : styles.inLine, isCurrent && styles.current]}
      onPress={onPress}
    >
      <Icon name={isCurrent ? currentIcon : icon} colour={ink} />
      <Text
        kind={isNarrow ? 'caption' : 'label'}
        colour={ink}
        centred={isNarrow}
        numberOfLines={2}
        style={!isNarrow && styles.title}
      >
        {title}
      </Text>
      {aside ? (
        <Text kind="caption" colour={isCurrent ? ink : undefined} style={isNews && styles.news}>
          {aside}
        </Text>
      ) : null}
    </Touch>
  );
};

const styles = StyleSheet.create({
  link: { ...surfaces.ringedInside, borderRadius: radii.tile },
  inLine: { ...surfaces.row, paddingHorizontal: space.gap },
  stacked: { alignItems: 'center', justifyContent: 'center', paddingVertical: 7 },
  current: { backgroundColor: colours.cream },
  news: {
    fontFamily: fonts.bold,
    color: colours.onCream,
    backgroundColor: colours.cream,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  title: { flex: 1 },
});

export default memo(SideLink);
