export const RIGHTS_STATEMENT = 'By continuing you confirm that you hold the rights to this text.';
