@import '@fontsource-variable/inter';
@import './theme.css';
@import './layout.css';
@import './controls.css';
@import './lists.css';
