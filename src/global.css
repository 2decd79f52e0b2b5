@import 'tailwindcss';
@import 'uniwind';

@source '../dev';

@theme {
  --font-sans: 'Inter';
}

/* Colours are opaque hex values, so that SVG and image captures render them as views do. */
@layer theme {
  :root {
    @variant light {
      --color-background: #f4f4f5;
      --color-surface: #ffffff;
      --color-raised: #ebebee;
      --color-border: #e0e0e4;
      --color-track: #8e8e98;
      --color-scrim: #00000080;
      --color-foreground: #18181b;
      --color-muted: #5b5b66;
      --color-primary: #0a6fe0;
      --color-on-primary: #ffffff;
      --color-accent: #0463c8;
      --color-accent-tint: #dfebf8;
      --color-excellent: #0f7436;
      --color-excellent-fill: #16a34a;
      --color-excellent-tint: #e0efe6;
      --color-good: #4c6f00;
      --color-good-fill: #84cc16;
      --color-good-tint: #ebf3da;
      --color-fair: #856000;
      --color-fair-fill: #eab308;
      --color-fair-tint: #faf1d4;
      --color-poor: #b2450a;
      --color-poor-fill: #f97316;
      --color-poor-tint: #fceadf;
      --color-very-poor: #c01f2b;
      --color-very-poor-fill: #e5484d;
      --color-very-poor-tint: #fae4e5;
    }

    @variant dark {
      --color-background: #060607;
      --color-surface: #18181b;
      --color-raised: #27272a;
      --color-border: #303035;
      --color-track: #52525b;
      --color-scrim: #000000b3;
      --color-foreground: #fafafa;
      --color-muted: #a1a1aa;
      --color-primary: #0a6fe0;
      --color-on-primary: #ffffff;
      --color-accent: #4da3ff;
      --color-accent-tint: #1e2a39;
      --color-excellent: #34d26b;
      --color-excellent-fill: #34d26b;
      --color-excellent-tint: #1c3226;
      --color-good: #b4e047;
      --color-good-fill: #b4e047;
      --color-good-tint: #2e3421;
      --color-fair: #facc15;
      --color-fair-fill: #facc15;
      --color-fair-tint: #38311a;
      --color-poor: #fb923c;
      --color-poor-fill: #fb923c;
      --color-poor-tint: #382920;
      --color-very-poor: #fb7171;
      --color-very-poor-fill: #fb7171;
      --color-very-poor-tint: #382427;
    }
  }
}
