import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface MeasuredViewProps extends Omit<ViewProps, 'children' | 'onLayout'> {
  children: (size: Size) => ReactNode;
}

/** Renders its children once its size is known, because music cannot be laid out before. */
export function MeasuredView({ children, ...viewProps }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can report a width of 0; keeping the last one keeps the scroll position.
    if (layout.width >= 1) {
      setSize({ width: Math.floor(layout.width), height: layout.height });
    }
  }

  return (
    <View {...viewProps} testID="notation" onLayout={handleLayout}>
      {size && children(size)}
    </View>
  );
}
