import { defineTexts } from '../defineTexts';

export default defineTexts({}, {});
