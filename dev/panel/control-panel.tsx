import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { THEME_COLORS } from '@/lib/theme/theme-colors';
import { CameraPanel } from '../camera/camera-panel';
import type { StandIns } from '../create-stand-ins';
import { NfcPanel } from '../nfc/nfc-panel';
import { PrinterPanel } from '../printer/printer-panel';
import { RobotPanel } from '../robot/robot-panel';
import { SpeechPanel } from '../speech/speech-panel';
import { StoragePanel } from '../storage/storage-panel';
import { PanelButton, PanelChoice, PanelSection } from './panel-controls';

const colors = THEME_COLORS.dark;
const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    right: 0,
    top: '62%',
    width: 16,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: colors.scrim,
  },
  drawer: {
    position: 'absolute',
    top: 56,
    right: 0,
    width: 320,
    height: '55%',
    borderTopLeftRadius: 20,
    borderBottomLeftRadius: 20,
    backgroundColor: colors.code,
  },
  closeButton: { position: 'absolute', top: 10, right: 10 },
  content: { gap: 20, padding: 16 },
});

/** Switches the stand-ins' states. When closed, it is a small tab on the right edge. */
export function ControlPanel({ standIns }: { standIns: StandIns }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open the control panel"
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <SlidersHorizontal size={12} color={colors.white} />
      </Pressable>
    );
  }
  return (
    <View style={styles.drawer}>
      <ScrollView contentContainerStyle={styles.content}>
        <RobotPanel robotLink={standIns.robotLink} />
        <CameraPanel camera={standIns.camera} />
        <NfcPanel nfc={standIns.nfc} />
        <SpeechPanel speech={standIns.speech} />
        <PrinterPanel printer={standIns.printer} />
        <StoragePanel storage={standIns.storage} />
        <PanelSection title="App">
          <PanelChoice
            label="Activity"
            controls={standIns.system.controls}
            field="activity"
            values={['active', 'inactive', 'background']}
          />
        </PanelSection>
      </ScrollView>
      <View style={styles.closeButton}>
        <PanelButton label="Close panel" onPress={() => setIsOpen(false)} />
      </View>
    </View>
  );
}
