import { useWindowDimensions } from 'react-native';

const MIN_HEIGHT_FOR_PICTURE = 700;

/** On a short phone the picture gives way, so that the button under it is in view. */
export function useRoomForPicture(): boolean {
  return useWindowDimensions().height >= MIN_HEIGHT_FOR_PICTURE;
}
