module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components that are imported.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
  // Metro runs the React Compiler because app.json asks for it. This has Jest test the same code.
  overrides: api.env('test') ? [{ test: ['./src', './App.tsx'], plugins: ['babel-plugin-react-compiler'] }] : [],
});
