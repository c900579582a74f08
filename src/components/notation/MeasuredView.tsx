import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

interface MeasuredViewProps extends Omit<ViewProps, 'children' | 'onLayout'> {
  children: (width: number) => ReactNode;
}

/** Renders its children once its width is known, because music cannot be laid out before. */
export function MeasuredView({ children, ...viewProps }: MeasuredViewProps): ReactElement {
  const [width, setWidth] = useState<number | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can report a width of 0; keeping the last one keeps the scroll position.
    if (layout.width >= 1) {
      setWidth(Math.floor(layout.width));
    }
  }

  return (
    <View {...viewProps} testID="notation" onLayout={handleLayout}>
      {width !== null && children(width)}
    </View>
  );
}
