import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

export const useControlStyles = themedStyles((palette) => ({
  control: {
    paddingVertical: 14,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.input,
  },
  text: { color: palette.text },
  multiline: { minHeight: 96, maxHeight: 240, textAlignVertical: 'top' },
  invalid: { borderColor: palette.danger },
  opener: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1 },
}));
