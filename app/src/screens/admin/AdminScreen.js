// On a phone, the admin console is the server's own web build in a web view, signed in by a ticket.
import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import EmptyState from '../../components/EmptyState';
import { CloudOff } from '../../components/icons';
import Loading from '../../components/Loading';
import Screen from '../../components/Screen';
import { api } from '../../services/http';
import { saveCsv } from '../../services/saveCsv';
import { serverUrl } from '../../services/serverUrl';
import { toast } from '../../stores/toast';
import { colors, layout } from '../../theme';

const UNREACHABLE = 'The console needs a connection. Check yours and try again.';

// With the slash, "example.com.evil.test" and "example.com@evil.test" don't pass for "example.com".
const isOurs = (url) => `${url}/`.toLowerCase().startsWith(`${serverUrl().toLowerCase()}/`);

export default function AdminScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const webView = useRef(null);
  const isClosing = useRef(false);
  const [failure, setFailure] = useState(null);
  const [isOpen, setOpen] = useState(false);
  const [canGoBack, setCanGoBack] = useState(false);

  // The phone's back button steps back inside the console, whose forms ask before losing what was typed.
  usePreventRemove(canGoBack && !failure, ({ data }) =>
    isClosing.current ? navigation.dispatch(data.action) : webView.current.goBack(),
  );

  function fail(message) {
    setFailure(message);
    setOpen(false);
    setCanGoBack(false);
  }

  async function handOverTicket() {
    const { ticket } = await api.post('/auth/ticket', { purpose: 'console' });
    webView.current?.injectJavaScript(`window.receiveConsoleTicket(${JSON.stringify(ticket)}); true;`);
  }

  function receive({ nativeEvent: { url, data } }) {
    if (!isOurs(url)) return;
    const { type, name, text } = JSON.parse(data);
    if (type === 'ticket') handOverTicket().catch((error) => fail(error.message));
    if (type === 'opened') setOpen(true);
    if (type === 'failed') fail(text);
    if (type === 'csv') saveCsv(name, text).catch(() => toast("Couldn't save the file.", { tone: 'danger' }));
    if (type === 'close') {
      isClosing.current = true;
      navigation.goBack();
    }
  }

  if (failure) {
    const retry = { title: 'Try again', onPress: () => setFailure(null) };
    return (
      <Screen title="Admin console">
        <EmptyState icon={CloudOff} title="Couldn't open the console" message={failure} action={retry} />
      </Screen>
    );
  }

  return (
    <KeyboardAvoidingView behavior="height" style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <WebView
        ref={webView}
        incognito
        source={{ uri: `${serverUrl()}/app/admin` }}
        // The library opens addresses outside this list in the browser, so all pass it and are refused next.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => isOurs(url)}
        setSupportMultipleWindows={false}
        containerStyle={{ marginBottom: insets.bottom }}
        onMessage={receive}
        onNavigationStateChange={(page) => setCanGoBack(page.canGoBack)}
        onError={() => fail(UNREACHABLE)}
        onHttpError={() => fail("The server couldn't show the console. Try again in a moment.")}
        onContentProcessDidTerminate={() => fail('The phone closed the console to free memory.')}
        onRenderProcessGone={() => fail('The phone closed the console to free memory.')}
      />
      {!isOpen && (
        <View style={layout.cover}>
          <Screen title="Admin console">
            <Loading />
          </Screen>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: colors.brand },
});
