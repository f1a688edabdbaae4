import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';

interface CardProps extends ViewProps {
  isHighlighted?: boolean;
}

export function Card({ isHighlighted, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isHighlighted && styles.highlighted, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  highlighted: { borderColor: colors.accent },
}));
