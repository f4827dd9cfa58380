import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold";
import { DMSerifDisplay_400Regular } from "@expo-google-fonts/dm-serif-display/400Regular";
import Feather from "@expo/vector-icons/Feather";

export const FONT_ASSETS = {
  DMSans_400Regular,
  DMSans_600SemiBold,
  DMSerifDisplay_400Regular,
  ...Feather.font,
};
