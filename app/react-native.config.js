module.exports = {
  // The command line would install pods through a Gemfile, and this project has none.
  project: {ios: {automaticPodsInstallation: false}},
};
