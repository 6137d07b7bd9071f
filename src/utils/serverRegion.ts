/** Paris. The app and the functions must name the same region. */
export const SERVER_REGION = 'europe-west9';
