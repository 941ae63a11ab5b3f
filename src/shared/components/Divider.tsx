import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { BORDER_WIDTHS } from '../theme/metrics';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: BORDER_WIDTHS.passive, backgroundColor: colors.border },
}));
