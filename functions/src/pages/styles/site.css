@import './tokens.css';
@import './base.css';
@import './message.css';
