module.exports = {
  // So that `npm run ios` works on a fresh clone.
  project: {ios: {automaticPodsInstallation: true}},
};
