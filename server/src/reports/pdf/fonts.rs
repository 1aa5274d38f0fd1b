//! The fonts that a PDF can use: the bundled ones, then those in `FONT_DIRECTORY`.

use std::path::Path;
use std::sync::Arc;
use std::{fs, io};

use parley::fontique::{Blob, Collection, CollectionOptions, FontInfoOverride};
use parley::{FontContext, FontFamilyName, GenericFamily};

const DISPLAY_FAMILY: &str = "Raleway";
const DISPLAY_FONT: &[u8] = include_bytes!("../../../fonts/Raleway_700Bold.ttf");

/// In fallback order: the first font that has a character draws it.
const TEXT_FONTS: [&[u8]; 8] = [
    include_bytes!("../../../fonts/Inter_400Regular.ttf"),
    include_bytes!("../../../fonts/Inter_600SemiBold.ttf"),
    include_bytes!("../../../fonts/Vazirmatn_400Regular.ttf"),
    include_bytes!("../../../fonts/Vazirmatn_600SemiBold.ttf"),
    include_bytes!("../../../fonts/NotoSansDevanagari_400Regular.ttf"),
    include_bytes!("../../../fonts/NotoSansDevanagari_600SemiBold.ttf"),
    include_bytes!("../../../fonts/NotoSansSC_400Regular.ttf"),
    include_bytes!("../../../fonts/NotoEmoji_400Regular.ttf"),
];

pub(super) const TEXT_FAMILIES: &[FontFamilyName] =
    &[FontFamilyName::Generic(GenericFamily::SansSerif)];
pub(super) const DISPLAY_FAMILIES: &[FontFamilyName] = &[
    FontFamilyName::named(DISPLAY_FAMILY),
    FontFamilyName::Generic(GenericFamily::SansSerif),
];

/// Loaded once at start. Clones share the font data.
#[derive(Clone)]
pub struct FontLibrary {
    collection: Arc<Collection>,
}

impl FontLibrary {
    /// Loads the bundled fonts and every font file in `font_directory`, in file name order.
    pub fn load(font_directory: Option<&Path>) -> io::Result<Self> {
        let mut collection = Collection::new(CollectionOptions {
            shared: false,
            system_fonts: false,
        });
        let display_name = FontInfoOverride {
            family_name: Some(DISPLAY_FAMILY),
            ..Default::default()
        };
        collection.register_fonts(Blob::new(Arc::new(DISPLAY_FONT)), Some(display_name));

        let mut fonts = Vec::from(TEXT_FONTS.map(|font| Blob::new(Arc::new(font))));
        if let Some(font_directory) = font_directory {
            fonts.extend(read_files(font_directory)?);
        }
        let mut family_ids: Vec<_> = (fonts.into_iter())
            .flat_map(|font| collection.register_fonts(font, None))
            .map(|(family_id, _)| family_id)
            .collect();
        family_ids.dedup();
        collection.set_generic_families(GenericFamily::SansSerif, family_ids.into_iter());
        Ok(Self {
            collection: Arc::new(collection),
        })
    }

    pub(crate) fn create_context(&self) -> FontContext {
        FontContext {
            collection: Collection::clone(&self.collection),
            source_cache: Default::default(),
        }
    }
}

fn read_files(directory: &Path) -> io::Result<Vec<Blob<u8>>> {
    let mut paths = fs::read_dir(directory)?
        .map(|entry| Ok(entry?.path()))
        .collect::<io::Result<Vec<_>>>()?;
    paths.retain(|path| path.is_file());
    paths.sort();
    (paths.iter())
        .map(|path| Ok(fs::read(path)?.into()))
        .collect()
}
