import useLogoUri from '../../hooks/useLogoUri';
import usePhotoUri from '../../hooks/usePhotoUri';
import CoverPreview from './CoverPreview';

/** The cover of a saved template, with its logo. */
const TemplateThumbnail = ({ template, coverPhoto = null, width }) => {
  const logoUri = useLogoUri(template);
  const photoUri = usePhotoUri(coverPhoto);

  return <CoverPreview template={template} logoUri={logoUri} photoUri={photoUri} width={width} />;
};

export default TemplateThumbnail;
