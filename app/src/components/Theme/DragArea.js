import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Follows a finger sideways. `onDrag` and `onDrop` get `{at, moved}`: where it is and how far it
 * has come, as shares of the width.
 */
export function DragArea({ onDrag, onDrop, onCancel, children, ...view }) {
  const width = useRef(1);
  const touched = useRef(null);

  function placeOf({ nativeEvent: { pageX } }) {
    const moved = (pageX - touched.current.pageX) / width.current;
    return { at: touched.current.locationX / width.current + moved, moved };
  }

  function grab({ nativeEvent: { pageX, locationX } }) {
    touched.current = { pageX, locationX };
    // True keeps Android's scroll view from taking the finger away.
    return true;
  }

  return (
    <View
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={(event) => onDrag(placeOf(event))}
      onResponderRelease={(event) => onDrop(placeOf(event))}
      onResponderTerminate={onCancel}
      style={styles.area}
      {...view}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { cursor: 'pointer', touchAction: 'pan-y', userSelect: 'none' },
  content: { pointerEvents: 'none' },
});
