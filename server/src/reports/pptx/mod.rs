//! Renders a report as a 16:9 PowerPoint deck. The XML of each part is in `templates/pptx/`.

mod cover;
mod entry;
mod master;
mod photo_grid;
mod slide;
mod summary;
mod verification;

use std::io::Write;

use askama::Template;

use super::model::{RenderContext, RenderError, Report, ReportWarning};
use super::ooxml::geometry::Length;
use super::ooxml::package::{Package, Relationship};
use super::ooxml::picture::Picture;
use master::{Layout, LayoutPart, MasterPart, SLIDE_FRAME};
use slide::{Slide, SlidePart};

pub fn render_pptx(
    report: &Report,
    context: &RenderContext,
    output: &mut (dyn Write + Send),
) -> Result<Vec<ReportWarning>, RenderError> {
    let mut package = Package::new(output, "ppt", context.photos);
    write_master_and_layouts(&mut package, report)?;

    let entry_slides = report
        .entries
        .iter()
        .enumerate()
        .flat_map(|(index, entry)| {
            context.report_progress(index, report.entries.len());
            entry::create_entry_slides(report, entry)
        });
    let slides = [cover::create_cover_slide(report)]
        .into_iter()
        .chain(summary::create_summary_slides(report))
        .chain(entry_slides)
        .chain(verification::create_verification_slides(report));
    let mut slide_count = 0;
    for slide in slides {
        slide_count += 1;
        write_slide(&mut package, report, &slide, slide_count)?;
    }

    write_presentation(&mut package, slide_count)?;
    package.finish(report, "presentation.xml")?;
    context.report_progress(1, 1);
    Ok(Vec::new())
}

fn write_master_and_layouts(package: &mut Package, report: &Report) -> Result<(), RenderError> {
    let master = MasterPart::new(report);
    let mut relationships = write_pictures(package, master.logo.as_slice())?;
    relationships.push(Relationship::new("theme", "theme", "../theme/theme1.xml"));
    for layout in Layout::ALL {
        relationships.push(create_layout_relationship(layout));
        write_layout(package, report, layout)?;
    }
    let path = "slideMasters/slideMaster1.xml";
    package.write_part(path, "presentationml.slideMaster", &master, &relationships)
}

fn write_layout(package: &mut Package, report: &Report, layout: Layout) -> Result<(), RenderError> {
    let part = LayoutPart::new(report, layout);
    let mut relationships = write_pictures(package, part.logo.as_slice())?;
    let target = "../slideMasters/slideMaster1.xml";
    relationships.push(Relationship::new("master", "slideMaster", target));
    let path = format!("slideLayouts/slideLayout{}.xml", layout.get_number());
    package.write_part(&path, "presentationml.slideLayout", &part, &relationships)
}

fn write_slide(
    package: &mut Package,
    report: &Report,
    slide: &Slide,
    slide_number: usize,
) -> Result<(), RenderError> {
    let mut relationships = write_pictures(package, &slide.pictures)?;
    relationships.push(create_layout_relationship(slide.layout));
    relationships.extend(slide.link_url.map(Relationship::from_url));
    let part = SlidePart::new(report, slide, slide_number);
    let path = format!("slides/slide{slide_number}.xml");
    package.write_part(&path, "presentationml.slide", &part, &relationships)
}

fn write_presentation(package: &mut Package, slide_count: usize) -> Result<(), RenderError> {
    let mut relationships = vec![
        Relationship::new("master", "slideMaster", "slideMasters/slideMaster1.xml"),
        Relationship::new("theme", "theme", "theme/theme1.xml"),
        Relationship::new("properties", "presProps", "presProps.xml"),
    ];
    relationships.extend((1..=slide_count).map(|number| {
        let target = format!("slides/slide{number}.xml");
        Relationship::new(format!("slide{number}"), "slide", target)
    }));
    let content_type = "presentationml.presProps";
    package.write_part("presProps.xml", content_type, &PropertiesPart, &[])?;
    let part = PresentationPart { slide_count };
    let content_type = "presentationml.presentation.main";
    package.write_part("presentation.xml", content_type, &part, &relationships)
}

/// Returns the relationships that the part which shows `pictures` needs.
fn write_pictures(
    package: &mut Package,
    pictures: &[Picture],
) -> Result<Vec<Relationship>, RenderError> {
    let write_picture = |picture: &Picture| {
        package.write_media(picture.media)?;
        Ok(Relationship::from_media(picture.media, "../media"))
    };
    pictures.iter().map(write_picture).collect()
}

fn create_layout_relationship(layout: Layout) -> Relationship {
    let number = layout.get_number();
    let target = format!("../slideLayouts/slideLayout{number}.xml");
    Relationship::new(format!("layout{number}"), "slideLayout", target)
}

#[derive(Template)]
#[template(path = "pptx/presentation.xml")]
struct PresentationPart {
    slide_count: usize,
}

#[derive(Template)]
#[template(path = "pptx/properties.xml")]
struct PropertiesPart;
