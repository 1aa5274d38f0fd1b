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
