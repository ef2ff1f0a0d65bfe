// Everything that can be verified about the native projects without the Android SDK or Xcode.
import './androidProject';
import './iosProject';
import './nativeModules';
import './releaseBundles';
