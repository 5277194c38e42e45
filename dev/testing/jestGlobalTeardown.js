const {require: requireTypeScript} = require('tsx/cjs/api');

module.exports = () =>
  requireTypeScript('./sampleTemplate', __filename).dropSampleTemplate();
