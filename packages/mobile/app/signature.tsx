export { SignatureScreen as default } from '../src/components/signature/SignatureScreen';
