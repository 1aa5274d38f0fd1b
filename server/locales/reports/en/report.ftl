## Cover

client = Client
site = Site
visit = Visit
prepared-by = Prepared by
issued = Issued
contents = Contents
selection = Limited to
contents-counts =
    { $records ->
        [one] { $records } record
       *[other] { $records } records
    }{ $photos ->
        [0] {""}
        [one] , { $photos } photo
       *[other] , { $photos } photos
    }

## Sections

summary = Summary
locations = Locations
register = Register
records = Records
page = Page
page-number = Page { $page } of { $count }
continued = { $heading } (continued)
north = N
unlocated-records =
    { $count ->
        [one] { $count } record has no location and is not shown.
       *[other] { $count } records have no location and are not shown.
    }
logo = Logo

## Fields

field-record-number = No.
field-title = Title
field-category = Category
field-severity = Severity
field-description = Description
field-photos = Photos
field-coordinates = Coordinates
field-author = Author
field-captured-at = Captured
severity-low = Low
severity-medium = Medium
severity-high = High
no-location = No location
mocked-location = Simulated location

## Follow-up

follow-up = Follow-up
follow-up-counts =
    { $reinspected ->
        [one] { $reinspected } finding re-inspected
       *[other] { $reinspected } findings re-inspected
    }, { $remaining ->
        [0] none remaining
       *[other] { $remaining } not yet re-inspected
    }
finding = Finding
status = Status
status-open = Open
status-fixed = Fixed
status-verified = Verified
status-no-action = No action
owner = Owner
due = Due
before = Before
after = After

## Verification appendix

verification = Verification
verification-note = To check that this file has not changed since it was issued, scan the code or open the link, and choose the file. The check shows nothing about the accuracy of a phone’s clock or position.
qr-code = QR code of the verification link
photo-hashes = Photo fingerprints (SHA-256)
photo-hashes-note = Each one identifies the original photo as it was captured. This report shows smaller copies, with any markup.

## Verification page

check-title = Verify a report
check-introduction = Check that your copy is exactly the file that was issued.
check-issuer = Issued by
check-hash = File fingerprint (SHA-256)
check-choose = Choose the report file
check-privacy = Or drop it here. It is checked in this browser and is not uploaded.
check-running = Checking…
check-match = This is the issued file
    .detail = It has not changed since it was issued.
check-mismatch = This is not the issued file
    .detail = It is another file, or it has been edited, signed or saved again. Ask the issuer for the original.
check-failed = This browser could not check the file
    .detail = Try another browser, or compare the fingerprint above with the result of a SHA-256 tool.
check-limits = A match shows that the file is unchanged. It does not show that the times and positions in it are true, and Pinproof does not check an issuer’s identity.
check-unknown = No report has this link
    .detail = Check that the link is complete, or scan the QR code at the end of the report.

## Archive

archive-readme =
    photos/: the original photos, without markup, named by record number and title.
    records.geojson: the records and their positions. It opens in QGIS.
    history.json: who created, changed or deleted what, and when.
    SHA256SUMS: the fingerprint of each file. Those of the photos date from their capture.

    To check that no file is missing or changed, run in this folder: sha256sum -c SHA256SUMS

## Dates

long-date = { $day } { $month } { $year }
from-date = From { $date }
until-date = Until { $date }
month-1 = January
    .short = Jan
month-2 = February
    .short = Feb
month-3 = March
    .short = Mar
month-4 = April
    .short = Apr
month-5 = May
    .short = May
month-6 = June
    .short = Jun
month-7 = July
    .short = Jul
month-8 = August
    .short = Aug
month-9 = September
    .short = Sep
month-10 = October
    .short = Oct
month-11 = November
    .short = Nov
month-12 = December
    .short = Dec

## Terms

terms-title = Terms of use
terms-edition = Version { $version }, published { $date }
