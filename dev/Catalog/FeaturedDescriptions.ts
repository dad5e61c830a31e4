import type { FeaturedAppKey } from "./FeaturedAppIds";

export const FEATURED_DESCRIPTIONS: Record<FeaturedAppKey, string> = {
  nimbus: `Nimbus Weather is the local weather forecast that tells you when rain starts and when it stops. See the hourly forecast, live radar and severe weather alerts on one calm screen.

RAIN ALERTS, MINUTE BY MINUTE
Get rain alerts before the first drop. Live radar shows rain and snow moving toward you, up to two hours ahead.

A FORECAST YOU CAN PLAN AROUND
• Hourly forecast for the next 72 hours
• 10-day weather forecast with temperature, wind and humidity
• Air quality, pollen and UV index
• Severe weather alerts for storms, floods and heat
• Sunrise, sunset and moon phase

WEATHER WIDGETS
Put the hourly forecast, live radar or air quality on your Home Screen. Weather widgets come in every size and update all day.

PRIVATE BY DESIGN
Nimbus has no ads and never sells your location. Nimbus Plus adds longer radar, more widgets and rain alerts for every saved place.

Questions? Write to support@fieldnote.example or visit https://fieldnote.example/nimbus.`,
  radarLoop: `RadarLoop is the storm tracker for people who watch the sky. Follow every storm on high-resolution weather radar, updated every two minutes.

• Live radar with a six-hour radar loop
• Storm tracks with hail size and arrival time
• Lightning map and lightning alerts
• Hurricane tracker with forecast cones
• Severe weather alerts for your saved places

Pilots, farmers and storm chasers rely on RadarLoop. Switch between weather radar, satellite and wind layers, and share any radar loop as a video.`,
  sundial: `Sundial makes the weather forecast beautiful. One dial shows your whole day: temperature, daylight, cloud and the chance of rain.

Plan a photo walk with golden hour times, check the UV index before the beach, and wake up to a daily forecast written in plain words.

• Hourly forecast and 14-day forecast
• Golden hour, sunrise and sunset
• UV index with sunscreen reminders
• Weather widgets in twelve themes`,
  tidewise: `Know the tide before you go. Tidewise has tide charts and tide times for 9,000 stations, and all of them work offline.

• High tide and low tide times, a year ahead
• Marine weather with swell, wind and water temperature
• Moon phase and the best fishing times
• Tide alerts for your favorite beach

Made for surfing, sailing, fishing and long walks at low tide. Tide charts are predictions and are not for navigation.`,
  gust: `See the wind. Gust draws live wind maps for the whole planet, with a wind forecast for any spot you tap.

Compare five forecast models, read wind speed from 20,000 weather stations, and get wind alerts when your spot is on.

• Animated wind maps, waves and pressure
• Wind speed in knots, mph, km/h or Beaufort
• Made for kitesurfing, sailing, paragliding and drones`,
  drizzle: `Do you need an umbrella? Drizzle sends rain alerts a few minutes before it rains where you are, and stays quiet the rest of the day.

• Rain alerts for home, work and school
• Next-hour rain forecast, minute by minute
• A simple rain radar
• A morning weather summary

No account, no clutter. Just stay dry.`,
  powderReport: `Never miss a powder day. Powder Report has the snow forecast, snow depth and live webcams for 2,400 ski resorts.

• Snow report every morning, straight from the resort
• Mountain weather for base, mid and summit
• Powder alerts when fresh snow is on the way
• Avalanche bulletins, open lifts and trail maps

Compare ski resorts side by side and find the best snow within a day's drive.`,
  inkwell: `Inkwell is a notes app for people who love to write. Capture quick notes, keep a daily journal and draft long documents in one focused Markdown editor.

WRITE WITHOUT DISTRACTION
The Markdown editor hides its syntax as you type. Focus mode dims everything but the current sentence.

ORGANIZE YOUR NOTES
• Link notes together and follow backlinks
• Tags, folders and instant search
• Checklists, tables and code blocks
• Handwriting and sketches on iPad

YOURS FOR GOOD
Notes sync across iPhone, iPad and Mac with end-to-end encryption. Export notes as Markdown, PDF or plain text at any time.`,
  streakline: `Build healthy habits one day at a time. Streakline is the habit tracker that turns small daily goals into streaks you won't want to break.

• Track workouts, water, sleep, meditation or any daily habit
• Smart reminders that fit your morning routine
• Rest days that keep your streak alive
• Progress charts for every week, month and year
• Habit tracker widgets you can tick off

Start with one daily habit, or join a 30-day challenge with friends. Healthy habits start today.`,
  darkframe: `Darkframe is a professional RAW photo editor for iPhone, iPad and Mac. Pay once and edit photos forever, with no subscription.

• RAW editor with support for 700 cameras
• Curves, color grading and selective masks
• 60 film presets with real grain
• Batch editing for a whole shoot

Every edit is non-destructive and syncs with your photo library. Start color grading on your phone and finish on your Mac.`,
  tilefall: `Slide tiles, match flowers and bring a forgotten garden back to life. Tilefall Garden is a relaxing puzzle game with no timers and no lives.

• 800 puzzle levels across twelve gardens
• A new daily puzzle every morning
• Collect rare flowers and design your own garden
• Play offline, with one hand

Easy to learn, deeply satisfying to master. Your garden is waiting.`,
  withoutPrice: `Keep a weather journal of your own. Skylog records temperature, rainfall and cloud each day, next to your notes and photos.

Compare this season with last year, and export your weather journal as a spreadsheet.`,
  withoutIcon: `Barograph turns your phone into a barometer. Watch air pressure rise and fall, and get an alert before the weather changes.

Useful for sailing, fishing and anyone whose headaches follow air pressure.`,
  withLongName: `雨雲レーダーと週間天気予報がひと目でわかる、無料の天気アプリです。

台風情報、地震速報、花粉情報をプッシュ通知でお知らせ。洗濯指数と服装指数で、毎日のお出かけをサポートします。`,
};
