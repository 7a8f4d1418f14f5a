import libraryCodePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import codePoints from '../../src/assets/icons.json';

test("each icon in use has the code point that the library's font draws it at", () => {
  expect(libraryCodePoints).toMatchObject(codePoints);
});
