module.exports = {
  presets: ['babel-preset-expo'],
  // drizzle's generated migrations import .sql files as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
