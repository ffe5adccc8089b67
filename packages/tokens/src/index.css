/* Outfit is one family per weight, so weight is chosen by family. */
@theme {
  --font-body: 'Outfit_400Regular';
  --font-label: 'Outfit_500Medium';
  --font-strong: 'Outfit_600SemiBold';
  --font-display: 'Outfit_700Bold';

  /* In px, so that a larger text size in a browser enlarges only text, as it does on a phone. */
  --spacing: 4px;
  --radius-xl: 12px;
  --radius-2xl: 16px;
  --radius-3xl: 24px;
  --radius-4xl: 32px;

  --color-white: #ffffff;
  --color-black: #000000;
  --color-scrim: #0c0b1499;
  --color-gold: #ffc24b;
}

@utility shadow-card {
  box-shadow: 0 2px 14px 0 rgba(28, 26, 43, 0.07);
}

@utility shadow-float {
  box-shadow: 0 6px 22px 0 rgba(12, 11, 20, 0.2);
}

/* Each color keeps a contrast of 4.5 on its tint. Both themes must define the same names. */
@layer theme {
  :root {
    @variant light {
      --color-page: #f9f8fc;
      --color-card: #ffffff;
      --color-muted: #efedf6;
      --color-line: #e3e0ee;
      --color-field-border: #8f8ba3;
      --color-ink: #1c1a2b;
      --color-soft: #625f73;
      --color-primary: #5a4fe0;
      --color-primary-tint: #ebe9fd;
      --color-on-primary: #ffffff;
      --color-success: #137a3c;
      --color-success-tint: #e0f5e7;
      --color-warning: #b2440a;
      --color-warning-tint: #ffeddf;
      --color-danger: #c0222b;
      --color-danger-tint: #fde7e8;
    }

    @variant dark {
      --color-page: #15141d;
      --color-card: #211f2d;
      --color-muted: #2b2939;
      --color-line: #3a374c;
      --color-field-border: #726e88;
      --color-ink: #f3f1fa;
      --color-soft: #aaa7ba;
      --color-primary: #a19bff;
      --color-primary-tint: #2f2b55;
      --color-on-primary: #15141d;
      --color-success: #56d689;
      --color-success-tint: #173626;
      --color-warning: #ffa566;
      --color-warning-tint: #43290f;
      --color-danger: #ff8d92;
      --color-danger-tint: #471d21;
    }
  }
}
