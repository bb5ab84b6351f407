const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const CREATE_ANCHOR = /super\.onCreate\(/;

const GUARD_SOURCE = `    val isLaunchedFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isLaunchedFromHistory) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`;

/**
 * Android recreates an activity with its original intent, and expo-sharing imports that
 * intent again. This discards it, so that an old share cannot replace the current draft.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidShareReplayGuard(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: GUARD_SOURCE,
      tag: 'sixfold-share-replay-guard',
      anchor: CREATE_ANCHOR,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
