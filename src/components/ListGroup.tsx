import { Children, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii } from '../theme';

/** A bordered group that draws a separator between its children. */
export function ListGroup({ children, style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.group, style]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.separated}>{row}</View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
