@font-face {
  font-family: 'Poppins-Regular';
  src: url('/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: 'Poppins-Medium';
  src: url('/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: 'Outfit-SemiBold';
  src: url('/fonts/Outfit-SemiBold.ttf');
}
@font-face {
  font-family: 'FontAwesome6Free-Solid';
  src: url('/fonts/FontAwesome6_Solid.ttf');
}
@font-face {
  font-family: 'FontAwesome6Brands-Regular';
  src: url('/fonts/FontAwesome6_Brands.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  background: #1b1d1c;
  color: #f2f2f2;
  font:
    13px/1.45 'Poppins-Regular',
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
.building h1,
.panel > h1,
.panel section > h2 {
  margin: 0;
  font-family: 'Poppins-Medium', sans-serif;
  font-weight: normal;
}

.building {
  display: grid;
  height: 100%;
  place-content: center;
  padding: 0 24px;
  text-align: center;
}
.building h1 {
  color: #3ad04b;
}

.preview {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 40px;
}
.device {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  flex-direction: column;
  overflow: hidden;
}
.device * {
  scrollbar-width: none;
}
.background-cover {
  position: absolute;
  z-index: 1;
  inset: 0;
  border: 0;
  background: #24302a;
  color: inherit;
  font: inherit;
  font-size: 15px;
  cursor: pointer;
}

.panel {
  width: 700px;
  max-height: min(864px, 100% - 24px);
  overflow-y: auto;
  color-scheme: dark;
  accent-color: #3ad04b;
}
.panel > p {
  margin: 0 0 12px;
  color: #a1a1a6;
}
.panel-sections {
  columns: 2;
  column-gap: 12px;
}
.panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px 14px;
  border: 1px solid #383a39;
  border-radius: 14px;
  background: #242625;
  break-inside: avoid;
}
.panel > h1 {
  font-size: 20px;
}
.panel section > h2 {
  color: #3ad04b;
  font-size: 14px;
}
.panel summary {
  cursor: pointer;
}
.panel details > div {
  display: grid;
  gap: 8px;
  padding: 8px 0 4px 14px;
}
.panel label {
  display: flex;
  min-height: 24px;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.panel output {
  margin-left: auto;
  color: #a1a1a6;
  white-space: nowrap;
}
.panel input[type='checkbox'] {
  width: 16px;
  height: 16px;
  margin: 0;
}
.panel input[type='range'] {
  width: 120px;
  margin: 0;
}
.panel-buttons button,
.panel select {
  padding: 5px 12px;
  border: 1px solid #4a4c4b;
  border-radius: 999px;
  background: #303231;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel-buttons button:hover {
  border-color: #3ad04b;
}
.panel-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.panel-note {
  margin: 0;
  color: #a1a1a6;
  font-size: 12px;
  overflow-wrap: anywhere;
}
