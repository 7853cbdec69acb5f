/** Metro resolves an image to an asset id and Vite to a URL. `Image` accepts each on its own platform. */
declare module '*.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
