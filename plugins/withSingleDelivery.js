// Makes Android hand each share or opened file to the app once.
const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = /^ {2}override fun onCreate\(savedInstanceState: Bundle\?\) \{\n/m;

const DELIVER_ONCE = `  // An intent that wakes a restored activity comes before JavaScript listens, which then asks for it here.
  override fun onNewIntent(intent: Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
  }

$&    // A task that is restored or reopened from Recents brings its first intent again.
    val isReplay = savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isReplay && intent.action != Intent.ACTION_MAIN) intent = Intent(Intent.ACTION_MAIN)
`;

function deliverOnce(mod) {
  const { contents } = mod.modResults;
  if (contents.includes('val isReplay')) return mod;
  if (!ON_CREATE.test(contents)) throw new Error('MainActivity has no onCreate to guard.');
  mod.modResults.contents = contents
    .replace('import android.os.Bundle\n', 'import android.content.Intent\n$&')
    .replace(ON_CREATE, DELIVER_ONCE);
  return mod;
}

module.exports = (config) => withMainActivity(config, deliverOnce);
