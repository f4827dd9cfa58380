import { useState } from "react";
import { Modal, Pressable, ScrollView, Text, View } from "react-native";
import { styles } from "./DevMenu.styles";
import { FAKE_STATE_VALUES, setFakeState, useFakeStates } from "./fakeStates";

function FakeStateRow({ name, values }) {
  const selectedValue = useFakeStates((states) => states[name]);

  return (
    <View role="radiogroup" aria-label={name} style={styles.row}>
      <Text style={styles.caption}>{name}</Text>
      <View style={styles.options}>
        {values.map((value) => (
          <Pressable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => setFakeState(name, value)}
            style={[styles.button, value === selectedValue && styles.selected]}
          >
            <Text style={styles.label}>{value}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

/** `actions` maps a button's label to its function. */
export default function DevMenu({ actions }) {
  const [isOpen, setIsOpen] = useState(false);

  function closeMenu() {
    setIsOpen(false);
  }

  function runAction(action) {
    closeMenu();
    action();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open dev menu"
        onPress={() => setIsOpen(true)}
        style={styles.edgeTab}
      >
        <View style={styles.edgeTabHandle} />
      </Pressable>
      <Modal transparent visible={isOpen} onRequestClose={closeMenu}>
        <View style={styles.backdrop}>
          <ScrollView
            style={styles.panel}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" style={styles.title}>
              Dev menu
            </Text>
            {Object.entries(FAKE_STATE_VALUES).map(([name, values]) => (
              <FakeStateRow key={name} name={name} values={values} />
            ))}
            <Text style={styles.caption}>
              To load sample data, choose a seed and restart. A seed applies
              only to an empty database.
            </Text>
            <View style={styles.options}>
              {Object.entries(actions).map(([label, action]) => (
                <Pressable
                  key={label}
                  role="button"
                  onPress={() => runAction(action)}
                  style={styles.button}
                >
                  <Text style={styles.label}>{label}</Text>
                </Pressable>
              ))}
              <Pressable
                role="button"
                onPress={closeMenu}
                style={styles.button}
              >
                <Text style={styles.label}>Close</Text>
              </Pressable>
            </View>
          </ScrollView>
        </View>
      </Modal>
    </>
  );
}
