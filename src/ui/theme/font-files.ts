// Each package's root module would bundle every weight.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { FONT_FAMILIES } from './typography';

export const FONT_FILES = {
  [FONT_FAMILIES.serif]: Literata_400Regular,
  [FONT_FAMILIES.serifSemibold]: Literata_600SemiBold,
  [FONT_FAMILIES.sans]: Inter_400Regular,
  [FONT_FAMILIES.sansSemibold]: Inter_600SemiBold,
  [FONT_FAMILIES.monospace]: JetBrainsMono_500Medium,
};
