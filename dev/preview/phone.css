@font-face {
  font-family: NotoSansDevanagari-Regular;
  src: url('../../frontend/mobile/assets/fonts/NotoSansDevanagari-Regular.ttf');
}

@font-face {
  font-family: NotoSansDevanagari-SemiBold;
  src: url('../../frontend/mobile/assets/fonts/NotoSansDevanagari-SemiBold.ttf');
}

@font-face {
  font-family: NotoSansDevanagari-Bold;
  src: url('../../frontend/mobile/assets/fonts/NotoSansDevanagari-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}
