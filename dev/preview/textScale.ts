import { Dimensions } from 'react-native';

let textScale = 1;

// react-native-web always reports a `fontScale` of 1. This listener runs before the app's.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = textScale;
});

/** Stands in for the phone's text size setting. `phone.css` zooms the text. */
export function setTextScale(scale: number): void {
  if (scale !== textScale) {
    textScale = scale;
    document.documentElement.style.setProperty('--phone-text-scale', String(scale));
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }
}
