import appJson from '../app.json';

export default { ...appJson.expo, icon: '../assets/icon.png' };
