import { defineTexts } from '../defineTexts';

export default defineTexts({ roomNo: 'Room {{room}}' }, { roomNo: 'Учионица {{room}}' });
