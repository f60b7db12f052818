import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, filled, color, size = 22, style, ...touchable }) {
  return (
    <Touchable style={[styles.centred, style]} {...touchable}>
      <View style={[styles.centred, filled && styles.disc]}>
        <Icon
          name={icon}
          size={filled ? 20 : size}
          color={color ?? (filled ? 'onBrand' : 'brand')}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 36, height: 36, borderRadius: radius.pill, backgroundColor: colors.brand },
});
