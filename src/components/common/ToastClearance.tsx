import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { useWhileShown } from '../../hooks/useWhileShown';
import { toastSpace } from '../../services/toastSpace';

interface Props extends Omit<ViewProps, 'onLayout'> {
  place: 'frame' | 'pane';
  onHeight?(height: number): void;
}

/** A view at the foot of the screen, which toasts stay above while its screen is shown. */
export function ToastClearance({ place, onHeight, ...view }: Props) {
  const [height, setHeight] = useState(0);
  const whileShown = useWhileShown();
  useEffect(
    () =>
      whileShown(() => {
        toastSpace.setState({ [place]: height });
        return () => toastSpace.setState({ [place]: null });
      }),
    [place, height, whileShown],
  );

  return (
    <View
      testID={`${place}-clearance`}
      {...view}
      onLayout={({ nativeEvent }) => {
        setHeight(nativeEvent.layout.height);
        onHeight?.(nativeEvent.layout.height);
      }}
    />
  );
}
