/* The colours of LOOK.md, for the console and the stand-in's page. */
:root {
  color-scheme: light dark;
  --canvas: light-dark(#f8fafc, #0f172a);
  --panel: light-dark(#ffffff, #1e293b);
  --well: light-dark(#f1f5f9, #334155);
  --edge: light-dark(#d8e6fb, #334155);
  --rule: light-dark(#eef2f7, #334155);
  --field-edge: light-dark(#8492a6, #71829b);
  --ink: light-dark(#0f172a, #f1f5f9);
  --ink-soft: light-dark(#475569, #cbd5e1);
  --ink-faint: light-dark(#5f6f86, #a3b1c6);
  --accent: light-dark(#2563eb, #7db4fb);
  --accent-fill: #2563eb;
  --accent-wash: light-dark(#eff6ff, #1e3360);
  --danger: light-dark(#b91c1c, #fca5a5);
  --danger-wash: light-dark(#fef2f2, #451a24);
  --danger-fill: #dc2626;
  --caution: light-dark(#92400e, #fcd34d);
  --caution-wash: light-dark(#fef3c7, #422d10);
  --good: light-dark(#047857, #6ee7b7);
  --good-wash: light-dark(#ecfdf5, #0b3b32);
  --on-accent: #ffffff;
  --scrim: light-dark(rgb(15 23 42 / 45%), rgb(2 6 23 / 60%));
  --backdrop-middle: light-dark(#dbeafe, #0b1f4a);
}
