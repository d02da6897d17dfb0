/* The styles of every explainer panel. Sizes are in units of the 400 by 500 viewBox. */
text { font-family: 'Inter', 'Noto Sans SC'; fill: #f3f5fa; }
text[systemLanguage='zh'] { font-family: 'Noto Sans SC'; }
.navy { fill: #0b1b32; }
.card { fill: #17335c; }
.gold { fill: #d4af37; }
.blue { fill: #9dbdea; }
.muted { fill: #b4bfd3; }
.red { fill: #ffa3a0; }
.green { fill: #5fdba3; }
.line { fill: none; stroke: #b4bfd3; stroke-width: 1.5; }
.gold-line { fill: none; stroke: #d4af37; stroke-width: 3; }
