export const TABLE_CARD_FILE_NAME = 'menu-qr.pdf';
