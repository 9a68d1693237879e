// Config plugin: turns Health Connect's request for the privacy policy into a link to the app's privacy page.
// The request is an intent with no address, which React Native's Linking would ignore.
const { AndroidConfig, withMainActivity } = require('expo/config-plugins');

const { addImports, appendContentsInsideDeclarationBlock } = AndroidConfig.CodeMod;

const ON_CREATE = /^ *super\.onCreate\(/m;

const kotlinMethods = (link) => `
  override fun onNewIntent(intent: Intent) {
    linkHealthPrivacy(intent)
    super.onNewIntent(intent)
  }

  private fun linkHealthPrivacy(intent: Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = Intent.ACTION_VIEW
      intent.data = Uri.parse("${link}")
    }
  }
`;

function addPrivacyLink(mainActivity, link) {
  if (mainActivity.includes('linkHealthPrivacy')) return mainActivity;
  if (!ON_CREATE.test(mainActivity))
    throw new Error('MainActivity has no onCreate to open the privacy page from.');
  const source = addImports(mainActivity, ['android.content.Intent', 'android.net.Uri'], false).replace(
    ON_CREATE,
    '    linkHealthPrivacy(intent)\n$&',
  );
  return appendContentsInsideDeclarationBlock(source, 'class MainActivity', kotlinMethods(link));
}

module.exports = (config) =>
  withMainActivity(config, (modified) => {
    const file = modified.modResults;
    file.contents = addPrivacyLink(file.contents, `${config.scheme}://health/privacy`);
    return modified;
  });
