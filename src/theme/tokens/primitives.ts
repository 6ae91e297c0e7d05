export const palette = {
  white: '#FFFFFF',
  black: '#000000',
  black25: 'rgba(0, 0, 0, 0.25)',
  black60: 'rgba(0, 0, 0, 0.6)',

  sage50: '#F5F7F2',
  sage100: '#EEF2E8',
  sage200: '#E8EDE2',
  sage300: '#D4DCC8',
  sage500: '#7D8D75',
  sage600: '#55664D',
  sage900: '#1A2E1A',
  green50: '#E5F1E3',
  green200: '#B3CDB4',
  green700: '#27702B',

  slate400: '#9BA4AE',
  slate500: '#6E7681',
  slate700: '#30363D',
  slate800: '#1C2333',
  slate850: '#161B22',
  slate900: '#11161F',
  slate950: '#0D1117',
  cream100: '#F0E6D3',
  amber400: '#F5B731',
  amber800: '#685632',
  amber900: '#2E2C2A',
  amber950: '#1A1400',

  orange50: '#FBF0D9',
  orange300: '#FFB870',
  orange800: '#8A5A00',
  orange950: '#33271A',
  red50: '#FBEAE8',
  red300: '#FF8A80',
  red700: '#C62828',
  red800: '#B3261E',
  red950: '#361F24',
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 10, chip: 14, image: 14, control: 16, card: 20, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, input: 52, button: 54 } as const;
