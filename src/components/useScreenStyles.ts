import { createStyles } from '../theme/createStyles';

export const useScreenStyles = createStyles(({ gutter, spacing }) => ({
  /** For a block that sits directly in a `TabScreen`, a `StackScreen` or a list `Sheet`. */
  gutter: { paddingHorizontal: gutter },
  /** The `contentContainerStyle` of a list. Its end clears the bottom bar's raised button. */
  listContent: { paddingHorizontal: gutter, paddingBottom: spacing.xxxl },
}));
