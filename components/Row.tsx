import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  icon?: IconName;
  description?: string;
  onPress?: () => void;
  /** A value or control at the row's end. A row that can be pressed has a chevron otherwise. */
  trailing?: ReactNode;
  /** `sheet` stands alone on a tinted ground; `group` sits in a RowGroup. */
  look?: 'group' | 'sheet';
};

export function Row({ title, icon, description, onPress, trailing, look = 'group' }: Props): ReactElement {
  const styles = useStyles();
  const style = [styles.row, look === 'sheet' && styles.sheetRow];
  const content = (
    <>
      {icon && <IconTile icon={icon} side={look === 'sheet' ? 44 : 36} />}
      <View style={styles.texts}>
        <AppText variant={look === 'sheet' ? 'strong' : 'body'}>{title}</AppText>
        {description && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" size={20} color="muted" />)}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={description ? `${title}, ${description}` : title}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

/** Rows in one rounded card, with lines between them and an upper-case heading above. */
export function RowGroup({ heading, children }: { heading?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {heading && (
        <AppText role="heading" aria-level={2} variant="overline" color="muted" style={styles.heading}>
          {heading}
        </AppText>
      )}
      <View style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  sheetRow: { gap: space.lg, borderRadius: radius.control, backgroundColor: palette.background },
  texts: { flex: 1 },
  section: { gap: space.sm },
  heading: { marginLeft: space.xs },
  group: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  divider: { height: 1, marginLeft: space.lg, backgroundColor: palette.divider },
}));
