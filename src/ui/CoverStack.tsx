import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COVER_ASPECT_RATIO } from './Cover';

const OFFSET_RATIO = 0.24;
const ROTATION_DEGREES = 5;
const STACK_WIDTH_RATIO = 1.6;

/** Fans out up to three covers of `coverWidth`, the first in front. */
export function CoverStack({
  coverWidth,
  children,
}: {
  coverWidth: number;
  children: ReactNode;
}): ReactElement {
  const layers = Children.toArray(children).map((cover, index) => (
    <View
      key={index}
      style={[
        styles.layer,
        {
          left: index * coverWidth * OFFSET_RATIO,
          transform: [{ rotate: `${index * ROTATION_DEGREES}deg` }],
        },
      ]}
    >
      {cover}
    </View>
  ));
  return (
    <View style={{ width: coverWidth * STACK_WIDTH_RATIO, height: coverWidth / COVER_ASPECT_RATIO }}>
      {layers.reverse()}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', top: 0 } });
