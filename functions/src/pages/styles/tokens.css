:root {
  color-scheme: light dark;
  --page: #fbf8f3;
  --ink: #111111;
  --on-ink: #ffffff;
  --quiet: #66666b;
  --well: #f1ebe0;
  --field: #ffffff;
  --hairline: rgba(0, 0, 0, 0.08);
  --outline: rgba(0, 0, 0, 0.16);
  --unplayed: rgba(0, 0, 0, 0.26);
  --danger: #c62f35;
  --avatar: #f5dee2;
  --on-avatar: #82263b;

  --black: #000000;
  --white: #ffffff;
  --glass: rgba(28, 28, 30, 0.68);
  --glass-edge: rgba(255, 255, 255, 0.22);

  --sans: 'Instrument Sans', system-ui, sans-serif;
  --serif: 'Instrument Serif', 'Times New Roman', serif;
  --gutter: 28px;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --page: #0b0b0c;
    --ink: #f5f5f7;
    --on-ink: #111111;
    --quiet: #a1a1a8;
    --well: #1c1c1e;
    --field: #1c1c1e;
    --hairline: rgba(255, 255, 255, 0.12);
    --outline: rgba(255, 255, 255, 0.22);
    --unplayed: rgba(255, 255, 255, 0.3);
    --danger: #ff7a7e;
  }
}

@media (max-width: 359px) {
  :root {
    --gutter: 20px;
  }
}

@media print {
  :root {
    color-scheme: light;
    --page: #ffffff;
  }
}
