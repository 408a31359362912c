import {useCallback, useEffect, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Sheet} from '../components/common/Sheet';
import {navigationRef} from '../navigator/navigationRef';
import {OpenSheetContext, OwnSheetContext} from './SheetContext';
import {SHEETS} from './sheets';

const DISCARD = {
  title: 'Discard what you typed?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

const styles = StyleSheet.create({covered: {display: 'none'}});

const currentScreen = () => navigationRef.current?.getCurrentRoute()?.key;

/** Sheets stack inside one modal, since iOS presents only one at a time. */
export function SheetProvider({children}) {
  const open = useRef([]);
  // The last sheet to close stays on screen until it has slid away.
  const leaving = useRef(null);
  const serial = useRef(0);
  const [shown, setShown] = useState({sheets: [], visible: false});

  const showOpenSheets = useCallback(() => {
    leaving.current?.();
    leaving.current = null;
    setShown({sheets: open.current, visible: open.current.length > 0});
  }, []);

  const openSheet = useCallback(
    (key, props) =>
      new Promise(resolve => {
        Keyboard.dismiss();
        const sheet = {
          id: serial.current++,
          key,
          props,
          resolve,
          screen: currentScreen(),
        };
        open.current = [...open.current, sheet];
        showOpenSheets();
      }),
    [showOpenSheets],
  );

  const close = useCallback(
    (sheet, result) => {
      if (!open.current.includes(sheet)) {
        return;
      }
      open.current = open.current.filter(other => other !== sheet);
      leaving.current = () => sheet.resolve(result);
      if (open.current.length > 0) {
        showOpenSheets();
      } else {
        setShown({sheets: [sheet], visible: false});
      }
    },
    [showOpenSheets],
  );

  // A call that rings, or a browser's Back, takes away a screen and so its sheets.
  useEffect(
    () =>
      navigationRef.addListener('state', () =>
        open.current
          .filter(({screen, unsaved}) => screen !== currentScreen() && !unsaved)
          .forEach(sheet => close(sheet)),
      ),
    [close],
  );

  async function dismiss() {
    const sheet = open.current.at(-1);
    if (!sheet?.unsaved || (await openSheet('confirm', DISCARD))) {
      close(sheet);
    }
  }

  const top = shown.sheets.at(-1);
  return (
    <OpenSheetContext value={openSheet}>
      {children}
      <Sheet
        visible={shown.visible}
        label={top?.props?.title ?? 'Options'}
        onDismiss={dismiss}
        onHidden={showOpenSheets}>
        {shown.sheets.map(sheet => {
          const Content = SHEETS[sheet.key];
          return (
            <View key={sheet.id} style={sheet !== top && styles.covered}>
              <OwnSheetContext value={sheet}>
                <Content
                  {...sheet.props}
                  close={result => close(sheet, result)}
                  dismiss={dismiss}
                />
              </OwnSheetContext>
            </View>
          );
        })}
      </Sheet>
    </OpenSheetContext>
  );
}
