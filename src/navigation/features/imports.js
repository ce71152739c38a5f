export default { tabs: {}, screens: {} };
