// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';

export { v4 as createId } from 'uuid';
