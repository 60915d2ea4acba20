export { OpenInScreen as default } from '../screens/open-in/OpenInScreen';
