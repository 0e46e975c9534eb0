:root {
  --background: #121212;
  --subtle: #202020;
  --rule: #3a3a3e;
  --text: #f4f4f5;
  --muted: #a1a1aa;
  --accent: #8fbf63;
  --accent-surface: #29331f;
  --warning: #f0b354;
  --warning-surface: #33291a;

  color-scheme: dark;
}
