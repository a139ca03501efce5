export const PRODUCT_NAME = 'Dog Walker';
